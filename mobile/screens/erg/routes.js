import LeaderboardScreen from '../globe/LeaderboardScreen';
import ErgBestsScreen from './ErgBestsScreen';
import ErgEditorScreen from './ErgEditorScreen';
import ErgResultScreen from './ErgResultScreen';
import ErgScreen from './ErgScreen';
import LogbookScreen from './LogbookScreen';

export const ERG_TAB = {
    Erg: ErgScreen,
    ErgBests: ErgBestsScreen,
    ErgResult: ErgResultScreen,
    Leaderboard: LeaderboardScreen,
};

export const ERG_SCREENS = { ErgEditor: ErgEditorScreen, Logbook: LogbookScreen };
