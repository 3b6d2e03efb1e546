import { whyKeptIn } from '../../../rules/boats';
import { gapsInWords } from '../../../rules/lineUp';
import { counted, listed } from '../../../rules/words';
import InlineNotice from '../../components/InlineNotice';

const CrewWarnings = ({ draft: { crews, unseated, leavers }, crew, boatOf }) => {
    const gapsIn = (each) => gapsInWords(each, boatOf(each).class);
    const keptIn = crews.map((each) => whyKeptIn(boatOf(each))).filter(Boolean);
    const short = crews.filter(gapsIn).map((each) => boatOf(each).name);
    const warning = [
        gapsIn(crew),
        short.length > 0 && `There are empty seats in ${listed(short)}.`,
        unseated.length > 0 && `${counted(unseated.length, 'person is', 'people are')} left without a seat.`,
    ].find(Boolean);

    return (
        <>
            {leavers.length > 0 && (
                <InlineNotice
                    isNews
                    tone="red"
                    icon="exit-outline"
                    text={`${listed(leavers.map(({ name }) => name))} ${leavers.length === 1 ? 'has' : 'have'} just withdrawn.`}
                />
            )}
            {keptIn.length > 0 && (
                <InlineNotice isNews tone="red" text={`${keptIn.join(' ')} Change to another boat.`} />
            )}
            <InlineNotice isNews tone={warning ? 'amber' : 'green'} text={warning ?? 'Every seat is filled.'} />
        </>
    );
};

export default CrewWarnings;
