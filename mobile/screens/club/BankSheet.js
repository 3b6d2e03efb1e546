import { bankForm } from '../../../rules/clubs';
import Field from '../../components/Field';
import Row from '../../components/Row';
import ClubFormSheet from './ClubFormSheet';

const BankSheet = ({ club: { name, bankName, sortCode, accountNo }, onClose }) => (
    <ClubFormSheet
        title="Bank details"
        subtitle="Members copy these to pay by transfer"
        schema={bankForm}
        initialValues={{ bankName: bankName ?? name, sortCode: sortCode ?? '', accountNo: accountNo ?? '' }}
        onClose={onClose}
    >
        {(bind) => (
            <>
                <Field
                    label="Account name"
                    hint="Exactly as the bank has it."
                    autoCapitalize="words"
                    {...bind('bankName')}
                />
                <Row top>
                    <Field fill label="Sort code" placeholder="6 digits" inputMode="numeric" {...bind('sortCode')} />
                    <Field
                        fill
                        label="Account number"
                        placeholder="8 digits"
                        inputMode="numeric"
                        {...bind('accountNo')}
                    />
                </Row>
            </>
        )}
    </ClubFormSheet>
);

export default BankSheet;
