import CopyValue from '../../components/CopyValue';
import Divider from '../../components/Divider';
import InlineNotice from '../../components/InlineNotice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMembership } from '../../src/context/MembershipContext';

const BankDetails = ({ club: { name, bankName, sortCode, accountNo } }) => {
    const { paymentReference } = useMembership();
    if (!sortCode || !accountNo) {
        return (
            <InlineNotice
                title="No bank details yet"
                text={`Ask your treasurer how to pay, and quote ${paymentReference}.`}
            />
        );
    }
    return (
        <RowGroup>
            <CopyValue label="Account name" value={bankName ?? name} />
            <Row gap={0}>
                <CopyValue fill label="Sort code" value={sortCode} />
                <Divider upright />
                <CopyValue fill label="Account number" value={accountNo} />
            </Row>
            <CopyValue label="Reference" value={paymentReference} />
        </RowGroup>
    );
};

export default BankDetails;
