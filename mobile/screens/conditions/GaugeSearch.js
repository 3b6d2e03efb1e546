import { Keyboard } from 'react-native';
import { gaugeSearch } from '../../../rules/conditions';
import ChoiceRow from '../../components/ChoiceRow';
import Fault from '../../components/Fault';
import Field from '../../components/Field';
import Heading from '../../components/Heading';
import InlineNotice from '../../components/InlineNotice';
import RowGroup from '../../components/RowGroup';
import SubmitButton from '../../components/SubmitButton';
import { useChangeClub } from '../../src/hooks/club';
import { useGaugeSearch } from '../../src/hooks/conditions';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';

const GaugeSearch = ({ club }) => {
    const { data: stations, mutateAsync: find } = useGaugeSearch();
    const save = useChangeClub();
    const form = useSchemaForm({
        schema: gaugeSearch,
        initialValues: { search: '' },
        onSubmit: (search) => find(search).then(() => Keyboard.dismiss()),
    });

    // A gauge is close to the boathouse, so it gives a club with no position its weather too.
    const choose = ({ id, name, lat, lon }) => {
        const position = club.lat === null && lat !== null && lon !== null && { lat, lon };
        const shown = position ? 'level and the weather' : 'level';
        save.mutate(
            { gaugeStationId: id, ...position },
            { onSuccess: () => showToast('Gauge saved.', `Home follows the ${shown} at ${name}.`) },
        );
    };

    return (
        <>
            <Field
                label="Station name, id or link"
                icon="search"
                placeholder="Kingston"
                hint="You can paste a station's link from check-for-flooding.service.gov.uk."
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                onSubmitEditing={form.submitForm}
                {...bindField(form, 'search')}
            />
            <SubmitButton form={form} title="Find the station" />
            {stations?.length === 0 && (
                <InlineNotice
                    isNews
                    tone="amber"
                    title="No station found"
                    text="Try part of its name. The Environment Agency's gauges cover England."
                />
            )}
            {stations?.length > 0 && (
                <>
                    <Heading title="Choose your station" />
                    <Fault error={save.error} />
                    <RowGroup role="radiogroup" aria-label="Station">
                        {stations.map((station) => (
                            <ChoiceRow
                                key={station.id}
                                title={station.name}
                                detail={[station.riverName, `Station ${station.id}`].filter(Boolean).join(' · ')}
                                isChosen={station.id === club.gaugeStationId}
                                disabled={save.isPending}
                                onPress={() => choose(station)}
                            />
                        ))}
                    </RowGroup>
                </>
            )}
        </>
    );
};

export default GaugeSearch;
