import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { GAP, GUTTER, themedStyles } from '../../src/theme';

const Credit = ({ label, pence, tone, style }) => (
    <Column fill accessible>
        <AppText fits size="caps" tone="faint" style={style}>
            {label}
        </AppText>
        <AppText fits size="heading" tone={tone} style={style}>
            {pounds(pence)}
        </AppText>
    </Column>
);

/** A refund, made or about to be, with the credit before and after it. */
const RefundCard = ({ beforePence, afterPence, ...row }) => {
    const styles = useStyles();
    return (
        <Card flush>
            <ListRow tone="green" {...row} />
            <Divider />
            <Row spread style={styles.sum}>
                <Credit label="Credit before" pence={beforePence} tone="second" />
                <Icon name="arrow-forward" tone="faint" />
                <Credit label="Credit after" pence={afterPence} tone="green" style={styles.after} />
            </Row>
        </Card>
    );
};

const useStyles = themedStyles((colours) => ({
    sum: { paddingHorizontal: GUTTER, paddingVertical: GAP, backgroundColor: colours.page },
    after: { textAlign: 'right' },
}));

export default RefundCard;
