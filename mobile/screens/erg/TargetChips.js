import { TARGET_FIELD } from '../../../rules/erg';
import { readMetres, readTenths, targetInWords } from '../../../rules/ergTyping';
import Chips from '../../components/Chips';
import { typedTarget } from '../../src/utils/ergForm';

const FIXED = [
    { value: 'distance', label: 'Set distance' },
    { value: 'time', label: 'Set time' },
];

const minutes = (...counts) => counts.map((count) => count * 600);

// The first of each is where the form starts.
const USUAL = {
    whole: { distance: [2000, 500, 1000, 5000, 6000, 10_000, 21_097], time: minutes(30, 1, 4, 20, 60) },
    intervals: { distance: [500, 250, 750, 1000, 1500, 2000], time: minutes(1, 2, 3, 4, 5, 10, 20) },
};

/** What the monitor was set to, with the usual distances or times a tap away. For intervals, a tap sets every row. */
const TargetChips = ({ form: { values, setValues } }) => {
    const hasIntervals = values.kind === 'intervals';
    const usual = USUAL[hasIntervals ? 'intervals' : 'whole'];
    const efforts = hasIntervals ? values.intervals : [values];
    const read = values.fixed === 'distance' ? readMetres : readTenths;
    const targets = new Set(efforts.map((effort) => read(effort[TARGET_FIELD[values.fixed]])));

    const fill = (fixed, target, blanks) => {
        const filled = efforts.map((effort) => ({
            ...effort,
            ...blanks,
            [TARGET_FIELD[fixed]]: typedTarget(fixed, target),
        }));
        setValues({ ...values, ...(hasIntervals ? { intervals: filled } : filled[0]), fixed });
    };

    // Once a score has been typed, switching keeps both figures.
    const switchTo = (fixed) => {
        if (efforts.some((effort) => effort[TARGET_FIELD[fixed]])) setValues({ ...values, fixed });
        else if (fixed !== values.fixed) fill(fixed, usual[fixed][0], { [TARGET_FIELD[values.fixed]]: '' });
    };

    return (
        <>
            <Chips label="Set on the monitor" options={FIXED} value={values.fixed} onChange={switchTo} />
            <Chips
                label="The usual ones"
                options={usual[values.fixed].map((value) => ({ value, label: targetInWords(values.fixed, value) }))}
                value={targets.size === 1 ? [...targets][0] : null}
                onChange={(target) => fill(values.fixed, target)}
            />
        </>
    );
};

export default TargetChips;
