import CopyValue from '../../components/CopyValue';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMay, useMembership } from '../../src/context/MembershipContext';
import { useClub } from '../../src/hooks/club';

const BankDetails = () => {
    const isOwner = useMay('owner');
    const reference = <CopyValue label="Reference" value={useMembership().paymentReference} />;
    return (
        <Loaded query={useClub()} skeleton={[160]}>
            {({ name, bankName, sortCode, accountNo }) =>
                sortCode && accountNo ? (
                    <RowGroup>
                        <CopyValue label="Account name" value={bankName ?? name} />
                        <Row gap={0}>
                            <CopyValue fill label="Sort code" value={sortCode} />
                            <Divider upright />
                            <CopyValue fill label="Account number" value={accountNo} />
                        </Row>
                        {reference}
                    </RowGroup>
                ) : (
                    <RowGroup>
                        <ListRow
                            icon="business-outline"
                            tone="blue"
                            title="No bank details yet"
                            detail={isOwner ? 'Add them in Club settings' : 'Ask your treasurer where to send it'}
                        />
                        {reference}
                    </RowGroup>
                )
            }
        </Loaded>
    );
};

export default BankDetails;
