import {useState} from "react";
import {Keyboard} from "react-native";
import {refuseIf} from "@/lib/common/errors";
import QuestionDialog from "./QuestionDialog";

/**
 * For a save that has to ask first. Gives the dialog to draw, and `askInTurn(questions, values)`, which gives the values
 * with every answer in them. Each of the `questions` takes the values so far, and gives a question or null. Closing the
 * dialog refuses the save, so the form stays as it is.
 */
export function useQuestions() {
    const [asking, setAsking] = useState(null);

    async function ask(question) {
        Keyboard.dismiss();
        const answer = await new Promise((onAnswer) => setAsking({question, onAnswer}));
        refuseIf(!answer && "Not saved yet.");
        return answer;
    }

    // One dialog stays up for all of them, as an iPhone cannot open one while another is closing.
    async function askInTurn(questions, typed) {
        let values = typed;
        try {
            for (const questionFor of questions) {
                const question = questionFor(values);
                values = question ? {...values, ...(await ask(question))} : values;
            }
            return values;
        } finally {
            setAsking(null);
        }
    }

    return [asking ? <QuestionDialog {...asking} /> : null, askInTurn];
}
