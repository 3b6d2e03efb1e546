import { loadAdapter } from '../support/loadAdapter.js';

// The adapter's interface is in docs/services/push.md.
export default ({ pushGateway }) => loadAdapter(pushGateway, ['send']);
