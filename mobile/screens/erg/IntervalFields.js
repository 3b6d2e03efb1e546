import { MOST_INTERVALS } from '../../../rules/ergResults';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import Row from '../../components/Row';
import { bindField } from '../../src/hooks/useSchemaForm';
import EffortField from './EffortField';

const COLUMNS = [
    { name: 'distanceM', label: 'Metres' },
    { name: 'timeTenths', label: 'Time', isTime: true, placeholder: 'm:ss.t' },
    { name: 'restTenths', label: 'Rest', isTime: true, placeholder: 'm:ss' },
];

/** A row of fields for each interval. A new one starts as a copy of the last. */
const IntervalFields = ({ form }) => {
    const { intervals } = form.values;
    const setRows = (rows) => void form.setFieldValue('intervals', rows);
    const removing = (index) => ({
        title: 'Remove',
        label: `Remove interval ${index + 1}`,
        onPress: () => setRows(intervals.filter((_, at) => at !== index)),
    });

    return (
        <>
            {intervals.map((_, index) => (
                <Column key={index} gap={8}>
                    <Heading title={`Interval ${index + 1}`} action={intervals.length > 1 && removing(index)} />
                    <Row top>
                        {COLUMNS.map(({ name, ...column }) => (
                            <EffortField
                                key={name}
                                fill
                                aria-label={`${column.label}, interval ${index + 1}`}
                                {...column}
                                {...bindField(form, `intervals.${index}.${name}`)}
                            />
                        ))}
                    </Row>
                </Column>
            ))}
            {intervals.length < MOST_INTERVALS && (
                <Button
                    kind="plain"
                    icon="add"
                    title="Add an interval"
                    onPress={() => setRows([...intervals, ...intervals.slice(-1)])}
                />
            )}
        </>
    );
};

export default IntervalFields;
