import { FlatList, View } from 'react-native';
import { GAP, GUTTER, radius, themedStyles } from '../src/theme';
import Column from './Column';
import Divider from './Divider';
import Loaded, { shownData } from './Loaded';
import PullToRefresh from './PullToRefresh';
import Skeleton from './Skeleton';

/**
 * A long list that fills a `<Screen scrolls={false}>`: virtualised, paged, and with every state drawn.
 * It lists the query's data, or `items` made from it. With `joined`, its rows form one card.
 */
const QueryList = ({ query, items = shownData(query), renderItem, header, empty, joined, skeleton, ...list }) => {
    const styles = useStyles();

    const renderRow = ({ item, index }) => (
        <View
            style={
                joined
                    ? [styles.joined, index === 0 && styles.first, index === items.length - 1 && styles.last]
                    : styles.apart
            }
        >
            {joined && index > 0 && <Divider inset />}
            {renderItem(item, index)}
        </View>
    );

    return (
        <FlatList
            data={items}
            renderItem={renderRow}
            keyExtractor={(item) => item.id}
            onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
            refreshControl={<PullToRefresh />}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                header ? (
                    <Column gap={GAP} style={styles.header}>
                        {header}
                    </Column>
                ) : null
            }
            ListEmptyComponent={
                <View>
                    <Loaded query={query} skeleton={skeleton}>
                        {() => empty}
                    </Loaded>
                </View>
            }
            ListFooterComponent={
                query.isFetchingNextPage ? (
                    <View style={styles.more}>
                        <Skeleton heights={[58]} />
                    </View>
                ) : null
            }
            {...list}
        />
    );
};

const useStyles = themedStyles((colours) => ({
    content: { paddingHorizontal: GUTTER, paddingVertical: GAP },
    header: { marginBottom: GAP },
    more: { marginTop: GAP },
    apart: { marginBottom: 8 },
    joined: {
        backgroundColor: colours.card,
        borderColor: colours.line,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        overflow: 'hidden',
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

export default QueryList;
