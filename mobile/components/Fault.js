import InlineNotice from './InlineNotice';

/** A failed save, in the server's words. Draws nothing without an error. */
const Fault = ({ error }) =>
    error ? (
        <InlineNotice
            isNews
            text={error.message}
            {...(error.code === 'offline' ? { tone: 'amber', icon: 'cloud-offline-outline' } : { tone: 'red' })}
        />
    ) : null;

export default Fault;
