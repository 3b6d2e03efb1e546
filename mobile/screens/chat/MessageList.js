import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Loaded, { shownData } from '../../components/Loaded';
import { useClubScope } from '../../src/context/MembershipContext';
import { GAP, GUTTER } from '../../src/theme';
import { placeInThread } from '../../src/utils/threadLayout';
import EarlierMessages from './EarlierMessages';
import MessageRow from './MessageRow';
import MessageSheet from './MessageSheet';

// Someone reading further up is left in place when a message arrives.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const MessageList = ({ ref, channel, thread: { query, messages, resend, discard } }) => {
    const { time } = useClubScope();
    const [chosen, setChosen] = useState(null);

    if (!shownData(query) || messages.length === 0) {
        return (
            <ScrollView contentContainerStyle={styles.content}>
                <Loaded query={query} skeleton={[56, 84, 56]}>
                    {() => (
                        <EmptyState
                            icon="chatbubbles-outline"
                            title="No messages yet"
                            text={
                                channel.oversight ? 'They will appear here as they are sent.' : 'Type below to start.'
                            }
                        />
                    )}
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
                ListFooterComponent={query.hasNextPage ? <EarlierMessages query={query} /> : null}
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
