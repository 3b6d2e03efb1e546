/**
 * The PushGateway. A build puts the module named by STAKEBOAT_PUSH_GATEWAY in this one's place, and without it there
 * is no push. See docs/services/push.md.
 *
 * - `register(token)` enrols this phone with the server, under that sign-in token.
 * - `onNotification(handler)` calls `handler({title, body, data})` for each push that arrives.
 */
export default null;
