import { metres } from '../../../rules/ergTyping';
import { GLOBE_ROUTES, routeChoice } from '../../../rules/globe';
import { withThousands } from '../../../rules/money';
import ChoiceRow from '../../components/ChoiceRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useChooseRoute } from '../../src/hooks/globe';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

/** Starts a challenge, offering the next longer route first, or moves the active one to another route. */
const RouteSheet = ({ challenge, onClose }) => {
    const choose = useChooseRoute(challenge);
    const isActive = challenge.status === 'active';
    const routes = GLOBE_ROUTES.filter(({ totalM }) => !isActive || totalM > challenge.doneM);
    const next = routes.find(({ totalM }) => totalM > challenge.totalM) ?? routes[0];
    const form = useSchemaForm({
        schema: routeChoice,
        initialValues: { routeId: isActive ? challenge.routeId : next.id },
        onSubmit: (choice) => choose.mutateAsync(choice).then(onClose),
    });

    return (
        <Sheet
            title="Choose a route"
            subtitle={
                isActive
                    ? `The ${metres(challenge.doneM)} rowed so far come with you.`
                    : 'Every result saved from now on moves the boat.'
            }
            footer={<SubmitButton form={form} title={isActive ? 'Row this route' : 'Start the challenge'} />}
            onClose={onClose}
        >
            <RowGroup role="radiogroup" aria-label="Route">
                {routes.map(({ id, name, from, to, totalM }) => (
                    <ChoiceRow
                        key={id}
                        title={name}
                        detail={`${from} to ${to} · ${withThousands(Math.round(totalM / 1000))}\u00a0km`}
                        isChosen={id === form.values.routeId}
                        onPress={() => form.setFieldValue('routeId', id)}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
};

export default RouteSheet;
