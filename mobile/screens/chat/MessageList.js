import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import { useClubScope } from '../../src/context/MembershipContext';
import { GAP, GUTTER } from '../../src/theme';
import { placeInThread } from '../../src/utils/threadLayout';
import EarlierMessages from './EarlierMessages';
import MessageRow from './MessageRow';
import MessageSheet from './MessageSheet';

// Someone reading further up is left in place when a message arrives.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const whyEmpty = ({ upToSeq, oversight }) =>
    upToSeq > 0
        ? { title: 'No messages to show', text: 'Earlier ones were blocked, removed or sent before you were added.' }
        : {
              title: 'No messages yet',
              text: oversight ? 'They will appear here as they are sent.' : 'Type below to start.',
          };

const MessageList = ({ ref, channel, thread: { query, messages, resend, discard } }) => {
    const { time } = useClubScope();
    const [chosen, setChosen] = useState(null);

    if (messages.length === 0 || query.error?.isRefusal) {
        return (
            <ScrollView contentContainerStyle={styles.content}>
                <Loaded query={query} skeleton={[56, 84, 56]}>
                    {() => <EmptyState icon="chatbubbles-outline" {...whyEmpty(channel)} />}
                </Loaded>
            </ScrollView>
        );
    }
    return (
        <>
            <FlatList
                ref={ref}
                inverted
                data={messages}
                keyExtractor={(message) => message.id}
                renderItem={({ item, index }) => (
                    <MessageRow
                        message={item}
                        namesAuthor={!channel.partner}
                        onChoose={setChosen}
                        onResend={resend}
                        onDiscard={discard}
                        {...placeInThread(messages, index, time)}
                    />
                )}
                initialNumToRender={14}
                onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
                ListFooterComponent={
                    <View>
                        <Loaded query={query}>{() => query.hasNextPage && <EarlierMessages query={query} />}</Loaded>
                    </View>
                }
                maintainVisibleContentPosition={HOLD_POSITION}
                contentContainerStyle={styles.content}
            />
            {chosen && <MessageSheet message={chosen} onClose={() => setChosen(null)} />}
        </>
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});

export default MessageList;
