import { useEffect } from 'react';
import { pounds } from '../../../rules/money';
import Button from '../../components/Button';
import InlineNotice from '../../components/InlineNotice';
import Sheet from '../../components/Sheet';
import { useCheckout } from '../../src/hooks/payments';
import { openInBrowser } from '../../src/services/browser';
import { showToast } from '../../src/services/toast';

const AwaitingPayment = ({ checkout, onPaid }) => {
    const paidPence = useCheckout(checkout.id).data?.paidPence;
    useEffect(() => {
        if (!paidPence) return;
        showToast(`${pounds(paidPence)} paid by card.`, 'Thank you.');
        onPaid();
    }, [paidPence, onPaid]);

    return (
        <InlineNotice
            isNews
            icon="hourglass-outline"
            title="Waiting for your card payment"
            text="Finish paying on the page that opened. This closes by itself once the payment is confirmed."
            note="If the card was declined or you left the page, nothing was taken."
        />
    );
};

/** A sheet that gives way, once it has a `checkout`, to waiting for the gateway's confirmation. */
const CheckoutSheet = ({ checkout, footer, children, ...sheet }) => {
    const reopen = (
        <Button
            kind="plain"
            icon="open-outline"
            title="Open the page again"
            onPress={() => openInBrowser(checkout.url)}
        />
    );
    return (
        <Sheet {...sheet} footer={checkout ? reopen : footer}>
            {checkout ? <AwaitingPayment checkout={checkout} onPaid={sheet.onClose} /> : children}
        </Sheet>
    );
};

export default CheckoutSheet;
