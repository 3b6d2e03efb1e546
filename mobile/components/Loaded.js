import { useQueryClient } from '@tanstack/react-query';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import Skeleton from './Skeleton';

const TALLEST_SECTION = 240;

const OFFLINE = {
    icon: 'cloud-offline-outline',
    tone: 'amber',
    title: 'Not saved on this phone yet',
    text: 'It will load when you have signal.',
};
const REFUSED = { icon: 'eye-off-outline', tone: 'second', title: 'Not available' };
const FAILED = { icon: 'alert-circle-outline', tone: 'red', title: "That didn't load" };

/** What was cached is shown through any fault, but not once the server has said that it is gone or forbidden. */
export const shownData = (query) => (query.error?.isRefusal ? undefined : query.data);

const troubleWith = (query) => {
    const error = query.error ?? query.failureReason;
    if (error?.isRefusal) return { ...REFUSED, text: error.message };
    if (query.isPaused) return OFFLINE;
    return error && { ...(error.code === 'offline' ? OFFLINE : { ...FAILED, text: error.message }), mayRetry: true };
};

// What else is missing from the screen most likely failed for the same reason.
const Retry = (button) => {
    const queryClient = useQueryClient();
    const retry = () =>
        void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.data === undefined });
    return <Button kind="plain" icon="refresh" title="Retry" onPress={retry} {...button} />;
};

/** Calls `children` with a query's data, or draws its loading, offline or failed state in about the `skeleton`'s room. */
const Loaded = ({ query, skeleton, children }) => {
    if (shownData(query) !== undefined) return children(query.data);
    const trouble = troubleWith(query);
    if (!trouble) return <Skeleton heights={skeleton} />;

    const { mayRetry, text, ...look } = trouble;
    return skeleton?.length === 1 && skeleton[0] <= TALLEST_SECTION ? (
        <Card flush>
            <ListRow {...look} detail={text} trailing={mayRetry && <Retry compact kind="link" />} />
        </Card>
    ) : (
        <EmptyState {...look} text={text}>
            {mayRetry && <Retry />}
        </EmptyState>
    );
};

export default Loaded;
