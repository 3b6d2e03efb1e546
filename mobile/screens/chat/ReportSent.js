import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import InlineNotice from '../../components/InlineNotice';
import Screen from '../../components/Screen';
import { useHasBlocked } from '../../src/hooks/chat';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import BlockSheet from './BlockSheet';

const TOLD = { icon: 'checkmark-circle-outline', tone: 'green', title: 'Report sent' };
const NOT_TOLD = { icon: 'warning-outline', tone: 'amber', title: 'Nobody at the club can read this' };

const ReportSent = ({ outcome, author }) => {
    const navigation = useNavigation();
    const hasBlocked = useHasBlocked(author.id);
    const [isAsking, setAsking] = useState(false);
    useAnnouncement(outcome.message);

    return (
        <Screen isForm title="Report" footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
            <EmptyState {...(outcome.officersTold ? TOLD : NOT_TOLD)} text={outcome.message}>
                {!hasBlocked && (
                    <Button kind="plain" icon="ban" title={`Block ${author.name}`} onPress={() => setAsking(true)} />
                )}
            </EmptyState>
            <InlineNotice text="If anyone is in danger now, call the emergency services." />
            {isAsking && <BlockSheet member={author} onClose={() => setAsking(false)} />}
        </Screen>
    );
};

export default ReportSent;
