import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { GAP, GUTTER, themedStyles } from '../../src/theme';

/** A refund, made or about to be, with the credit before and after it. */
const RefundCard = ({ beforePence, afterPence, ...row }) => {
    const styles = useStyles();
    return (
        <Card flush>
            <ListRow tone="green" {...row} />
            <Divider />
            <Row spread style={styles.sum}>
                <Column accessible>
                    <AppText size="caps" tone="faint">
                        Credit before
                    </AppText>
                    <AppText size="heading" tone="second">
                        {pounds(beforePence)}
                    </AppText>
                </Column>
                <Icon name="arrow-forward" tone="faint" />
                <Column accessible style={styles.after}>
                    <AppText size="caps" tone="faint">
                        Credit after
                    </AppText>
                    <AppText size="heading" tone="green">
                        {pounds(afterPence)}
                    </AppText>
                </Column>
            </Row>
        </Card>
    );
};

const useStyles = themedStyles((colours) => ({
    sum: { paddingHorizontal: GUTTER, paddingVertical: GAP, backgroundColor: colours.page },
    after: { alignItems: 'flex-end' },
}));

export default RefundCard;
