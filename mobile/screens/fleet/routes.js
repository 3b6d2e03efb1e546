import BoatEditorScreen from './BoatEditorScreen';
import BoatScreen from './BoatScreen';
import DamageScreen from './DamageScreen';
import FleetScreen from './FleetScreen';
import ReportDamageScreen from './ReportDamageScreen';

export const FLEET_TAB = { Fleet: FleetScreen };

export const FLEET_SCREENS = {
    Boat: BoatScreen,
    BoatEditor: BoatEditorScreen,
    Damage: DamageScreen,
    ReportDamage: ReportDamageScreen,
};
