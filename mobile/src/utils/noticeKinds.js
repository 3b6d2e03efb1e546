import { openInTab } from './openInTab';

const screen =
    (name, param, field = param) =>
    (navigation, notice) =>
        navigation.navigate(name, param && { [param]: notice[field] });

const inClubTab = (name) => (navigation) => openInTab(navigation, 'Club', name);

const session = screen('Session', 'sessionId');
const boat = screen('Boat', 'boatId');
const thread = screen('Thread', 'channelId');
const member = screen('Member', 'memberId', 'aboutMemberId');
const globe = (navigation) => openInTab(navigation, 'Erg', 'Erg', { view: 'globe' });

const KINDS = {
    session_cancelled: { icon: 'close-circle-outline', tone: 'red', open: session },
    session_changed: { icon: 'time-outline', tone: 'amber', open: session },
    session_absences: { icon: 'people-outline', tone: 'blue', open: session },
    seat_assigned: { icon: 'boat-outline', tone: 'green', open: session },
    seat_vacated: { icon: 'person-remove-outline', tone: 'amber', open: session },
    crew_boat_unavailable: { icon: 'warning-outline', tone: 'red', open: session },
    damage_reported: { icon: 'construct-outline', tone: 'amber', open: screen('Damage', 'damageId') },
    booking_cancelled: { icon: 'calendar-clear-outline', tone: 'red', open: boat },
    boat_recalled: { icon: 'warning-outline', tone: 'red', open: boat },
    late_withdrawal: { icon: 'hourglass-outline', tone: 'amber', open: inClubTab('LateWithdrawals') },
    topup_waiting: { icon: 'cash-outline', tone: 'blue', open: inClubTab('WaitingTopUps') },
    charge_raised: { icon: 'receipt-outline', tone: 'blue', open: inClubTab('Payments') },
    payment_update: { icon: 'wallet-outline', tone: 'green', open: inClubTab('Payments') },
    payment_reminder: { icon: 'alarm-outline', tone: 'red', open: inClubTab('Payments') },
    news: { icon: 'megaphone-outline', tone: 'violet', open: screen('NewsPost', 'newsId') },
    member_waiting: { icon: 'person-add-outline', tone: 'amber', open: inClubTab('ClubAdmin') },
    name_changed: { icon: 'person-outline', tone: 'blue', open: member },
    birth_date_changed: { icon: 'gift-outline', tone: 'blue', open: member },
    junior_changed: { icon: 'shield-checkmark-outline', tone: 'blue', open: member },
    junior_conversation: { icon: 'shield-checkmark-outline', tone: 'blue', open: thread },
    report_filed: { icon: 'flag-outline', tone: 'red', open: screen('Reports') },
    challenge_complete: { icon: 'trophy-outline', tone: 'green', open: globe },
    messages: { open: thread },
};

/** The `icon`, `tone` and `open` of a notice or push. One from a newer server is shown, and opens nothing. */
export const kindOf = (notice) => KINDS[notice.kind] ?? { icon: 'notifications-outline' };

export const openNotice = (navigation, notice) => kindOf(notice).open?.(navigation, notice);
