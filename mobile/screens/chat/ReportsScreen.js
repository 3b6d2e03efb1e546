import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import { useReports } from '../../src/hooks/chat';
import ActionReportSheet from './ActionReportSheet';
import ReportCard from './ReportCard';

const STATUSES = [
    { value: 'open', label: 'Open', whenEmpty: 'You will be told as soon as a member reports a message.' },
    { value: 'actioned', label: 'Actioned', whenEmpty: 'Reports that an officer has acted on are kept here.' },
    { value: 'dismissed', label: 'Dismissed', whenEmpty: 'Reports that needed no action are kept here.' },
];

const ReportsScreen = () => {
    const [status, setStatus] = useState('open');
    const [actioning, setActioning] = useState(null);
    const reports = useReports(status);
    const { label, whenEmpty } = STATUSES.find(({ value }) => value === status);

    return (
        <Screen title="Reports" actions={null} scrolls={false}>
            <QueryList
                query={reports}
                skeleton={[260, 260]}
                header={<Segment label="Status" options={STATUSES} value={status} onChange={setStatus} />}
                renderItem={(report) => <ReportCard report={report} onAction={() => setActioning(report)} />}
                empty={<EmptyState icon="flag-outline" title={`No ${label.toLowerCase()} reports`} text={whenEmpty} />}
            />
            {actioning && <ActionReportSheet report={actioning} onClose={() => setActioning(null)} />}
        </Screen>
    );
};

export default ReportsScreen;
