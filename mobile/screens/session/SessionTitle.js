import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useAnswerInOutbox } from '../../src/hooks/answering';
import { SESSION_LOOKS, standingIn } from '../../src/utils/sessionWords';

const SessionTitle = ({ session }) => (
    <Column gap={8}>
        <AppText size="title" role="heading">
            {session.title}
        </AppText>
        <Row wrap gap={6}>
            <Pill {...standingIn(session, useAnswerInOutbox(session).pending)} />
            <Pill tone="blue" {...SESSION_LOOKS[session.type]} />
            <Pill label={session.squad ?? 'All squads'} />
            {Boolean(session.seriesId) && <Pill icon="repeat" label="Weekly" />}
        </Row>
    </Column>
);

export default SessionTitle;
