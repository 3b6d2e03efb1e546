import moment from 'moment';
import { Modal } from 'react-native';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const backdrop = { flex: 1, display: 'grid', placeContent: 'center', background: '#0008' };
const panel = { display: 'grid', gap: 12, padding: 20, borderRadius: 16, background: 'Canvas' };
const control = { padding: 12, fontSize: 17 };

const DateTimePicker = ({ isVisible, mode, date, minimumDate, maximumDate, themeVariant, onConfirm, onCancel }) => {
    if (!isVisible) return null;
    const text = (when) => when && moment(when).format(PATTERNS[mode]);
    const confirm = (fields) => onConfirm(moment(fields.get('picked'), PATTERNS[mode]).toDate());
    return (
        <Modal transparent aria-label="Picker" onRequestClose={onCancel}>
            <div style={backdrop}>
                <form action={confirm} style={{ ...panel, colorScheme: themeVariant }}>
                    <input
                        required
                        name="picked"
                        aria-label="Picked"
                        type={mode}
                        defaultValue={text(date ?? new Date())}
                        min={text(minimumDate)}
                        max={text(maximumDate)}
                        style={control}
                    />
                    <button style={control}>Confirm</button>
                    <button type="button" onClick={onCancel} style={control}>
                        Cancel
                    </button>
                </form>
            </div>
        </Modal>
    );
};

export default DateTimePicker;
