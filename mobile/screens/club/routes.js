import NoticeSettingsScreen from '../inbox/NoticeSettingsScreen';
import NewsEditorScreen from '../news/NewsEditorScreen';
import NewsPostScreen from '../news/NewsPostScreen';
import NewsScreen from '../news/NewsScreen';
import ClubAdminScreen from './ClubAdminScreen';
import ClubScreen from './ClubScreen';
import ClubSettingsScreen from './ClubSettingsScreen';
import MemberScreen from './MemberScreen';
import MembersScreen from './MembersScreen';
import PermissionsScreen from './PermissionsScreen';

export const CLUB_TAB = {
    Club: ClubScreen,
    Members: MembersScreen,
    ClubAdmin: ClubAdminScreen,
    Permissions: PermissionsScreen,
    ClubSettings: ClubSettingsScreen,
};

export const CLUB_SCREENS = {
    Member: MemberScreen,
    News: NewsScreen,
    NewsPost: NewsPostScreen,
    NewsEditor: NewsEditorScreen,
    NoticeSettings: NoticeSettingsScreen,
};
