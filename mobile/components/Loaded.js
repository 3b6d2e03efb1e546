import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** What was cached is shown through any fault, but not once the server has said that it is gone or forbidden. */
export const shownData = (query) => (query.error?.isRefusal ? undefined : query.data);

/** Calls `children` with a query's data, or draws its loading, offline or failed state. */
const Loaded = ({ query, skeleton, children }) => {
    if (shownData(query) !== undefined) return children(query.data);

    const retry = <Button kind="plain" icon="refresh" title="Retry" onPress={() => void query.refetch()} />;
    const error = query.error ?? query.failureReason;
    if (error?.isRefusal) {
        return <EmptyState icon="eye-off-outline" tone="second" title="Not available" text={error.message} />;
    }
    if (query.isPaused || error?.code === 'offline') {
        return (
            <EmptyState
                icon="cloud-offline-outline"
                tone="amber"
                title="Not saved on this phone yet"
                text="It will load when you have signal."
            >
                {!query.isPaused && retry}
            </EmptyState>
        );
    }
    if (!error) return <Skeleton heights={skeleton} />;
    return (
        <EmptyState icon="alert-circle-outline" tone="red" title="That didn't load" text={error.message}>
            {retry}
        </EmptyState>
    );
};

export default Loaded;
