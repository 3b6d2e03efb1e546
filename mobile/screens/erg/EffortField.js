import { ergClock, metres, readMetres, readTenths, roundClock } from '../../../rules/ergTyping';
import Field from '../../components/Field';

/** What the text was read as, unless it already says just that. */
const echoOf = (isTime, text) => {
    const amount = (isTime ? readTenths : readMetres)(text);
    const plainSpellings = isTime ? [ergClock(amount), roundClock(amount)] : [String(amount)];
    if (amount === null || plainSpellings.includes(text)) return undefined;
    return `= ${(isTime ? ergClock : metres)(amount)}`;
};

/** A field for a distance, or with `isTime` a time. */
const EffortField = ({ isTime, ...field }) => (
    <Field inputMode="decimal" selectTextOnFocus maxLength={20} hint={echoOf(isTime, field.value)} {...field} />
);

export default EffortField;
