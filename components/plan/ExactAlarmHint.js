// Only Android needs a permission for reminders to come on time.
export default function ExactAlarmHint() {
    return null;
}
