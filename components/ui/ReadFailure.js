import Notice from "./Notice";
import Section from "./Section";

export default function ReadFailure({what}) {
    return (
        <Section>
            <Notice role="alert" text={`Could not read your ${what}. Close the app and open it again.`} />
        </Section>
    );
}
