import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Segment from '../../components/Segment';

const WEIGHT_CLASSES = [
    { value: 'H', label: 'Heavyweight' },
    { value: 'L', label: 'Lightweight' },
];

const WeightClassChoice = (choice) => (
    <Column gap={4}>
        <AppText size="label" tone="second">
            Weight class
        </AppText>
        <Segment label="Weight class" options={WEIGHT_CLASSES} {...choice} />
        <AppText size="small" tone="faint">
            The logbook needs it with every result. Your club does not see it.
        </AppText>
    </Column>
);

export default WeightClassChoice;
