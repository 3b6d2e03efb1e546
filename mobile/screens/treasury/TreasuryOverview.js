import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pounds } from '../../../rules/money';
import { counted } from '../../../rules/words';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StatStrip from '../../components/StatStrip';
import RemindSheet from './RemindSheet';

const sizeToFit = (pence) => {
    if (pence < 100_000) return 'subheading';
    return pence < 1_000_000 ? 'bold' : 'label';
};

const TreasuryOverview = ({ totals }) => {
    const navigation = useNavigation();
    const [remindingCount, setRemindingCount] = useState(0);
    const { owedPence, overduePence, creditPence, toRemindCount, waitingTopUpCount, lateWithdrawalCount } = totals;

    const jobs = [
        waitingTopUpCount > 0 && {
            icon: 'business-outline',
            tone: 'blue',
            title: 'Bank top-ups',
            detail: `${waitingTopUpCount} to confirm`,
            onPress: () => navigation.navigate('WaitingTopUps'),
        },
        lateWithdrawalCount > 0 && {
            icon: 'time-outline',
            tone: 'amber',
            title: 'Late withdrawals',
            detail: `${counted(lateWithdrawalCount, 'fee')} to refund or keep`,
            onPress: () => navigation.navigate('LateWithdrawals'),
        },
        toRemindCount > 0 && {
            icon: 'notifications-outline',
            tone: 'red',
            title: 'Remind all overdue',
            detail: `${counted(toRemindCount, 'member')} to remind`,
            onPress: () => setRemindingCount(toRemindCount),
        },
        toRemindCount === 0 &&
            overduePence > 0 && {
                icon: 'checkmark-circle-outline',
                tone: 'green',
                title: 'Nobody left to remind today',
                detail: 'Members get one reminder a day at most',
            },
    ].filter(Boolean);

    return (
        <>
            <StatStrip
                size={sizeToFit(Math.max(owedPence, creditPence))}
                stats={[
                    { label: 'Owed', value: pounds(owedPence) },
                    { label: 'Overdue', value: pounds(overduePence), tone: overduePence > 0 ? 'red' : 'ink' },
                    { label: 'Credit held', value: pounds(creditPence) },
                ]}
            />
            <Button icon="add" title="Raise a charge" onPress={() => navigation.navigate('NewCharge')} />
            {jobs.length > 0 && (
                <RowGroup>
                    {jobs.map((job) => (
                        <ListRow key={job.title} {...job} />
                    ))}
                </RowGroup>
            )}
            {remindingCount > 0 && <RemindSheet count={remindingCount} onClose={() => setRemindingCount(0)} />}
        </>
    );
};

export default TreasuryOverview;
