import { useState } from 'react';
import Button from '../../components/Button';
import Column from '../../components/Column';
import ConfirmSheet from '../../components/ConfirmSheet';
import Fault from '../../components/Fault';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useChangeMember } from '../../src/hooks/club';
import { useShare } from '../../src/hooks/useShare';
import { showToast } from '../../src/services/toast';
import { GAP, GUTTER, radius, themedStyles } from '../../src/theme';

/** A row of Decline and Approve, after `children` that say who is asking. */
const ApplicantDecision = ({ applicant: { id, name }, children }) => {
    const styles = useStyles();
    const approval = useChangeMember();
    const refusal = useChangeMember();
    const [isDeclining, setDeclining] = useState(false);

    // The row may be gone before the reply comes, and with it any callback given to `mutate`.
    const approve = () =>
        approval.mutateAsync({ id, status: 'active' }).then(
            () => showToast('Approved.', `${name} is now a member.`),
            () => {},
        );

    return (
        <Column gap={8} style={styles.row}>
            <Row wrap>
                <Column style={useShare()(110)}>{children}</Column>
                <Row>
                    <IconButton
                        icon="close"
                        size={20}
                        label={`Decline ${name}`}
                        onPress={() => setDeclining(true)}
                        style={styles.decline}
                    />
                    <Button compact title="Approve" label={`Approve ${name}`} onPress={approve} />
                </Row>
            </Row>
            <Fault error={approval.error} />
            {isDeclining && (
                <ConfirmSheet
                    title={`Decline ${name}?`}
                    text="They stay outside the club, and can ask again with the joining link."
                    confirm="Decline"
                    onConfirm={() => refusal.mutateAsync({ id, status: 'removed' })}
                    onClose={() => setDeclining(false)}
                />
            )}
        </Column>
    );
};

const useStyles = themedStyles((colours) => ({
    row: { paddingLeft: GUTTER, paddingRight: GAP, paddingVertical: 11 },
    decline: { borderWidth: 1, borderColor: colours.outline, borderRadius: radius.button },
}));

export default ApplicantDecision;
