import Button from '../../components/Button';
import Card from '../../components/Card';
import Fault from '../../components/Fault';
import ListRow from '../../components/ListRow';
import { useClubScope } from '../../src/context/MembershipContext';
import { useChangeClub } from '../../src/hooks/club';
import { useConditions } from '../../src/hooks/conditions';
import { levelInWords } from '../../src/utils/conditionsWords';

const CurrentGauge = ({ stationId }) => {
    const { time } = useClubScope();
    const river = useConditions().data?.river;
    const save = useChangeClub();

    const gaugeInWords = () => {
        if (!stationId) return { title: 'No gauge', detail: 'Choose one, and its level shows on Home' };
        if (river?.stationId !== stationId) return { title: `Station ${stationId}`, detail: 'No level from it yet' };
        return { title: river.stationName, detail: `${levelInWords(river)} · ${time.recently(river.readAt)}` };
    };
    const remove = (
        <Button
            kind="link"
            compact
            title="Remove"
            label="Remove the gauge"
            busy={save.isPending}
            onPress={() => save.mutate({ gaugeStationId: null })}
        />
    );

    return (
        <>
            <Card flush>
                <ListRow icon="water-outline" tone="blue" trailing={stationId && remove} {...gaugeInWords()} />
            </Card>
            <Fault error={save.error} />
        </>
    );
};

export default CurrentGauge;
