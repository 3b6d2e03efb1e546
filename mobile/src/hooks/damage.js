import { moveDamageReport, readDamagePhoto, readDamageReport, readDamageReports } from '../api/fleet';
import { useClubScope } from '../context/MembershipContext';
import { keepPhoto } from '../services/photoFiles';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useOutbox, useOutboxEntries } from './useOutbox';
import { useSave } from './useSave';

const ONLY_WHILE_SEEN = { gcTime: 60_000, meta: { keepOffline: false } };

export const useDamageHistory = (boatId) =>
    useClubPages(['fleet', 'damage'], readDamageReports, { params: { boatId } });

export const useDamageReport = (id) =>
    useClubQuery(['fleet', 'damage', id], (clubId, options) => readDamageReport(clubId, id, options));

/** A photo never changes, so it is read once. Only the small size is kept on the phone. */
export const useDamagePhoto = (id, size) =>
    useClubQuery(['photo', id], (_, options) => readDamagePhoto(id, options), {
        params: { size, as: 'uri' },
        staleTime: 'static',
        ...(size === 'full' && ONLY_WHILE_SEEN),
    });

export const useMoveDamageReport = () => useSave(moveDamageReport, ['fleet']);

/** The reports in the outbox, waiting or refused, for one boat or for all. */
export const useUnsentReports = (boatId) => {
    const { clubId } = useClubScope();
    return useOutboxEntries(
        (entry) => entry.kind === 'damage' && entry.clubId === clubId && (!boatId || entry.body.boatId === boatId),
    );
};

/** Puts a report in the outbox, in place of any `refused` one. If the club has that one's words, only the photo goes. */
export const useQueueReport = (boat, refused) => {
    const { clubId } = useClubScope();
    const outbox = useOutbox();

    return async ({ photoPath, ...body }) => {
        const damageId = refused?.refusal.damageId;
        try {
            const photoName = await keepPhoto(photoPath);
            await outbox.add({ kind: 'damage', clubId, label: `Damage to ${boat.name}`, body, photoName, damageId });
        } catch {
            throw new Error('That could not be saved. Free some space on this phone, then send it again.');
        }
        if (refused) await outbox.dismiss(refused);
    };
};
