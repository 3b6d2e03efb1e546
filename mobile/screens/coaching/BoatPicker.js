import { whyKeptIn } from '../../../rules/boats';
import { stillHeld } from '../../../rules/bookings';
import ChoiceRow from '../../components/ChoiceRow';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Sheet from '../../components/Sheet';
import { useClubScope } from '../../src/context/MembershipContext';
import { useDiary } from '../../src/hooks/fleet';
import { boatStanding, classInWords, spanInWords } from '../../src/utils/fleetWords';
import ClassTile from '../fleet/ClassTile';

/** The fleet for a session, free boats first. `otherCrews` are those of the line-up that keep their boats. */
const BoatPicker = ({ session, boats, otherCrews, chosenId, onChoose, onClose }) => {
    const { time } = useClubScope();
    const { data: diary = [] } = useDiary({ from: session.start, to: session.end });
    const uses = stillHeld(diary).filter(({ sessionId }) => sessionId !== session.id);

    const hindranceOf = (boat) => {
        if (whyKeptIn(boat)) return boatStanding(boat).label;
        if (otherCrews.some((crew) => crew.boatId === boat.id)) return 'Already in this line-up';
        const use = uses.find(({ boatId }) => boatId === boat.id);
        return (
            use && `${use.title ? `In ${use.title}` : `Booked by ${use.memberName}`}, ${time.span(use.start, use.end)}`
        );
    };
    const choices = boats
        .filter((boat) => boat.status !== 'retired')
        .map((boat) => ({ ...boat, hindrance: hindranceOf(boat) }))
        .sort((a, b) => Boolean(a.hindrance) - Boolean(b.hindrance) || b.seats - a.seats);

    return (
        <Sheet title="Choose a boat" subtitle={spanInWords(session, time)} scrolls={false} onClose={onClose}>
            <QueryList
                joined
                query={{ data: choices }}
                refreshControl={undefined}
                empty={<EmptyState icon="boat-outline" title="No boats yet" text="A captain adds them under Fleet." />}
                renderItem={(boat) => (
                    <ChoiceRow
                        leading={<ClassTile boatClass={boat.class} tone={boat.hindrance ? 'second' : 'violet'} />}
                        title={boat.name}
                        detail={boat.hindrance ?? classInWords(boat.class)}
                        disabled={Boolean(boat.hindrance)}
                        isChosen={boat.id === chosenId}
                        onPress={() => onChoose(boat)}
                    />
                )}
            />
        </Sheet>
    );
};

export default BoatPicker;
