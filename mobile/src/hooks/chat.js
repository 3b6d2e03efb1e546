import { useMutation } from '@tanstack/react-query';
import { isOfficer } from '../../../rules/chat';
import {
    emitBlock,
    emitReport,
    leaveChannel,
    patchChannel,
    patchReport,
    postChannel,
    readAllChannelMembers,
    readBlocked,
    readChannel,
    readChannelMembers,
    readOversight,
    readOwnChannels,
    readReports,
} from '../api/chat';
import { useAccount } from '../context/AccountContext';
import { useMembership } from '../context/MembershipContext';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

/** What an officer reads is never saved on the phone, and is forgotten as its screen closes. */
export const NEVER_KEPT = { meta: { keepOffline: false }, gcTime: 0 };

// With this in its key, a query asks the server afresh the moment the role is gained or lost.
export const useIsOfficer = () => isOfficer(useMembership());

export const useOwnChannels = (options) => useClubQuery(['channels', 'own'], readOwnChannels, options);

const totalUnread = (channels) => channels.reduce((total, channel) => total + channel.unreadCount, 0);

export const useUnreadMessages = () => useOwnChannels({ select: totalUnread }).data ?? 0;

export const useOversight = () => useClubPages(['channels', 'oversight'], readOversight, NEVER_KEPT);

/** One of the member's own conversations comes from their list. Any other is asked for. */
export const useChannel = (id) => {
    const own = useOwnChannels({ select: (channels) => channels.find((channel) => channel.id === id) ?? null });
    const other = useClubQuery(
        ['channels', id, useIsOfficer()],
        (clubId, options) => readChannel(clubId, id, options),
        {
            ...NEVER_KEPT,
            enabled: !own.data,
        },
    );
    return own.data ? own : other;
};

export const useChannelMembers = (id) =>
    useClubPages(['channels', id, 'members'], (clubId, options) => readChannelMembers(clubId, id, options), NEVER_KEPT);

export const useAllChannelMembers = (id) =>
    useClubQuery(
        ['channels', id, 'everyone'],
        (clubId, options) => readAllChannelMembers(clubId, id, options),
        NEVER_KEPT,
    );

export const useOpenChannel = () => useSave(postChannel, ['channels']);

/** Gives the DM with a member. One that the phone already knows opens with no signal. */
export const useFindDm = () => {
    const { data: channels } = useOwnChannels();
    const opening = useOpenChannel();
    return useMutation({
        mutationFn: async (memberId) =>
            channels?.find(({ partner }) => partner?.id === memberId) ??
            opening.mutateAsync({ kind: 'dm', memberIds: [memberId] }),
    });
};

export const useChangeChannel = () => useSave(patchChannel, ['channels']);

export const useLeaveChannel = () => useSave(leaveChannel, ['channels']);

export const useBlocked = () => useClubQuery(['blocks'], readBlocked);

export const useHasBlocked = (memberId) => useBlocked().data?.some(({ id }) => id === memberId) ?? false;

export const useBlocking = () => {
    const { socket } = useAccount();
    return useSave((_clubId, choice) => emitBlock(socket, choice), ['blocks']);
};

export const useReporting = () => {
    const { socket } = useAccount();
    return useSave((_clubId, report) => emitReport(socket, report));
};

export const useReports = (status) =>
    useClubPages(['reports', useIsOfficer()], readReports, { ...NEVER_KEPT, params: { status } });

export const useReviewReport = () => useSave(patchReport, ['reports']);
