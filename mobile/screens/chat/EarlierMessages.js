import Button from '../../components/Button';

/** The top of a thread that goes further back. Scrolling to it loads more, and pressing it tries again. */
const EarlierMessages = ({ query }) => (
    <Button
        kind="link"
        compact
        title={query.isPaused ? 'Earlier messages need signal' : 'Earlier messages'}
        busy={query.isFetching}
        disabled={query.isPaused}
        onPress={() => void query.fetchNextPage()}
    />
);

export default EarlierMessages;
