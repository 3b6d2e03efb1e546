import Lane from '../../components/Lane';
import Shell from '../../components/Shell';

const EmptyLane = () => (
    <Lane>
        <Shell dashed boatClass="4x" tone="faint" />
    </Lane>
);

export default EmptyLane;
