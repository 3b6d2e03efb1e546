import BlockedMembersScreen from './BlockedMembersScreen';
import ChannelEditorScreen from './ChannelEditorScreen';
import ChannelMembersScreen from './ChannelMembersScreen';
import ConversationsScreen from './ConversationsScreen';
import NewMessageScreen from './NewMessageScreen';
import ReportMessageScreen from './ReportMessageScreen';
import ReportsScreen from './ReportsScreen';
import ThreadScreen from './ThreadScreen';

export const CHAT_SCREENS = {
    Messages: ConversationsScreen,
    NewMessage: NewMessageScreen,
    Thread: ThreadScreen,
    ChannelMembers: ChannelMembersScreen,
    ChannelEditor: ChannelEditorScreen,
    ReportMessage: ReportMessageScreen,
    Reports: ReportsScreen,
    BlockedMembers: BlockedMembersScreen,
};
