import LateWithdrawalsScreen from '../treasury/LateWithdrawalsScreen';
import MemberMoneyScreen from '../treasury/MemberMoneyScreen';
import NewChargeScreen from '../treasury/NewChargeScreen';
import TreasuryScreen from '../treasury/TreasuryScreen';
import WaitingTopUpsScreen from '../treasury/WaitingTopUpsScreen';
import PastChargesScreen from './PastChargesScreen';
import PaymentsScreen from './PaymentsScreen';
import StatementScreen from './StatementScreen';

export const PAYMENTS_IN_CLUB_TAB = {
    Payments: PaymentsScreen,
    PastCharges: PastChargesScreen,
    Statement: StatementScreen,
    Treasury: TreasuryScreen,
    MemberMoney: MemberMoneyScreen,
    WaitingTopUps: WaitingTopUpsScreen,
    LateWithdrawals: LateWithdrawalsScreen,
};

export const PAYMENT_SCREENS = { NewCharge: NewChargeScreen };
