import { useState } from 'react';
import { z } from 'zod';
import { newBooking, stillHeld } from '../../../rules/bookings';
import { pickedSpan, spanAsPicked } from '../../../rules/spans';
import { listed } from '../../../rules/words';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import SpanFields from '../../components/SpanFields';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useBookBoat, useDayOfBoat } from '../../src/hooks/fleet';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import { classInWords, spanInWords } from '../../src/utils/fleetWords';
import { likelySpan } from '../../src/utils/likelySpan';

const useTaken = (boat, day) => {
    const { data } = useDayOfBoat(boat.id, day);
    return data && stillHeld(data);
};

const TakenTimes = ({ boat, day }) => {
    const { time } = useClubScope();
    const taken = useTaken(boat, day);
    if (!taken) return null;
    if (taken.length === 0) return <ListRow bare icon="checkmark-circle-outline" tone="green" title="Free all day" />;
    const times = taken.map(({ start, end }) => time.span(start, end));
    return <ListRow bare icon="time-outline" tone="amber" title="Taken that day" detail={listed(times)} />;
};

const BookSheet = ({ boat, day, onBooked, onClose }) => {
    const { time } = useClubScope();
    const book = useBookBoat();
    const taken = useTaken(boat, day);
    const [initialValues] = useState(() => spanAsPicked(time, likelySpan(time, day, taken)));
    const form = useSchemaForm({
        schema: z.preprocess((values) => ({ boatId: boat.id, ...pickedSpan(time, values) }), newBooking),
        initialValues,
        onSubmit: async (booking) => {
            await book.mutateAsync(booking);
            showToast(`${boat.name} is booked.`, spanInWords(booking, time));
            onBooked(time.day(booking.start));
            onClose();
        },
    });

    return (
        <Sheet
            title={`Book ${boat.name}`}
            subtitle={classInWords(boat.class)}
            footer={<SubmitButton form={form} title="Book this time" />}
            onClose={onClose}
        >
            <TakenTimes boat={boat} day={form.values.day} />
            <SpanFields form={form} />
        </Sheet>
    );
};

export default BookSheet;
