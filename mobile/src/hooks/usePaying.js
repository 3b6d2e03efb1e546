import { useState } from 'react';
import { openInBrowser } from '../services/browser';
import { useStartCheckout, useTakesCards } from './payments';

/** The methods open to the member, the one that they have chosen, and the card `checkout` once it has begun. */
export const usePaying = ({ creditCovers }) => {
    const methods = [useTakesCards() && 'card', creditCovers && 'balance', 'bank'].filter(Boolean);
    const [chosen, chooseMethod] = useState(null);
    const { mutateAsync: startCheckout, data: checkout } = useStartCheckout();

    return {
        methods,
        method: methods.includes(chosen) ? chosen : methods[0],
        chooseMethod,
        checkout,
        payByCard: async (chargeIds) => openInBrowser((await startCheckout({ chargeIds })).url),
    };
};
