import { useEffect, useMemo, useState } from 'react';
import { asDraft, keeping, lineUpChanges } from '../../../rules/lineUp';
import { byName, firstName } from '../../../rules/words';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

// A first name is enough on a seat, unless two people share it.
const signedUpIn = (attendance) => {
    const coming = attendance.filter(({ state }) => state === 'signed_up');
    const firsts = coming.map(({ name }) => firstName(name));
    return coming
        .map(({ memberId, name }, index) => {
            const isShared = firsts.indexOf(firsts[index]) !== firsts.lastIndexOf(firsts[index]);
            return { id: memberId, name, shortName: isShared ? name : firsts[index] };
        })
        .sort(byName);
};

/**
 * A session's crews with the coach's unsaved edits laid over them. What the coach has not touched follows the
 * server, and whoever withdraws meanwhile drops out of their seat and into `leavers`.
 */
export const useCrewDraft = ({ attendance, crews: savedCrews }) => {
    const [edits, setEdits] = useState({});
    const [everComing, setEverComing] = useState({});
    const people = useMemo(() => byId(signedUpIn(attendance)), [attendance]);
    useEffect(() => setEverComing((known) => ({ ...known, ...people })), [people]);

    const saved = savedCrews.map(asDraft);
    const crews = Object.values({ ...byId(saved), ...edits })
        .filter(Boolean)
        .map((crew) => keeping(crew, ({ memberId }) => people[memberId]));
    const seatedIds = new Set(crews.flatMap((crew) => Object.values(crew.places)));
    const changes = lineUpChanges(saved, crews);

    const setCrews = (next) =>
        setEdits({
            ...edits,
            ...Object.fromEntries(crews.filter((crew) => !next.includes(crew)).map(({ id }) => [id, null])),
            ...byId(next.filter((crew) => !crews.includes(crew))),
        });

    return {
        crews,
        setCrews,
        people,
        unseated: Object.values(people).filter(({ id }) => !seatedIds.has(id)),
        leavers: Object.values(everComing).filter(({ id }) => !people[id]),
        changes,
        isChanged: changes.crews.length + changes.removedIds.length > 0,
    };
};
