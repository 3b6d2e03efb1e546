import AppText from '../../components/AppText';
import Labelled from '../../components/Labelled';
import Segment from '../../components/Segment';

const WEIGHT_CLASSES = [
    { value: 'H', label: 'Heavyweight' },
    { value: 'L', label: 'Lightweight' },
];

const WeightClassChoice = (choice) => (
    <Labelled label="Weight class">
        <Segment label="Weight class" options={WEIGHT_CLASSES} {...choice} />
        <AppText size="small" tone="faint">
            The logbook needs it with every result. Your club does not see it.
        </AppText>
    </Labelled>
);

export default WeightClassChoice;
