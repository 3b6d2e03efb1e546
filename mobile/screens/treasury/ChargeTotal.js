import { pounds } from '../../../rules/money';
import { counted } from '../../../rules/words';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Hero from '../../components/Hero';

/** What a new charge comes to, as soon as there is an amount and someone to pay it. */
const ChargeTotal = ({ payerCount, amountPence }) =>
    payerCount > 0 &&
    amountPence > 0 && (
        <Hero accessible>
            <Column gap={2}>
                <AppText size="caps" tone="onColour">
                    {counted(payerCount, 'member')} × {pounds(amountPence)}
                </AppText>
                <AppText size="display" tone="onColour">
                    {pounds(payerCount * amountPence)}
                </AppText>
            </Column>
            <AppText size="small" tone="onColour">
                They are told at once. A charge cannot be edited, only voided one member at a time.
            </AppText>
        </Hero>
    );

export default ChargeTotal;
