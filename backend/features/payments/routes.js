import cardRoutes from './cardRoutes.js';
import memberRoutes from './memberRoutes.js';
import treasuryRoutes from './treasuryRoutes.js';

export default [...memberRoutes, ...treasuryRoutes, ...cardRoutes];
