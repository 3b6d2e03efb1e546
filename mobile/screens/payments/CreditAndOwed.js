import { StyleSheet } from 'react-native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { GAP } from '../../src/theme';

const Total = ({ label, pence, tone, action, kind, note }) => (
    <Card style={styles.card}>
        <Column gap={2} accessible role="group" aria-label={`${label} ${pounds(pence)}`} style={styles.words}>
            <AppText size="caps" tone="faint">
                {label}
            </AppText>
            <AppText size={pence < 100_000 ? 'title' : 'subheading'} tone={tone} fits>
                {pounds(pence)}
            </AppText>
        </Column>
        {action ? (
            <Button compact kind={kind} style={styles.button} {...action} />
        ) : (
            <AppText size="small" tone="second" style={styles.words}>
                {note}
            </AppText>
        )}
    </Card>
);

/** The two totals, never netted. Each action is a Button's props, or false for none. */
const CreditAndOwed = ({ balancePence, owedPence, creditAction, owedAction }) => (
    <Row gap={GAP} style={styles.pair}>
        <Total label="Credit" pence={balancePence} kind="plain" action={creditAction} note="Refunds arrive here" />
        <Total
            label="Owed"
            pence={owedPence}
            tone={owedPence > 0 ? 'red' : 'ink'}
            action={owedAction}
            note={owedPence > 0 ? 'To pay by bank transfer' : 'Nothing to pay'}
        />
    </Row>
);

const styles = StyleSheet.create({
    pair: { alignItems: 'stretch' },
    card: { flex: 1, padding: 10, paddingTop: GAP, gap: 8 },
    words: { paddingHorizontal: 6 },
    button: { paddingHorizontal: 4 },
});

export default CreditAndOwed;
