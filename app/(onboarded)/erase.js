import EraseForm from "@/components/settings/EraseForm";
import {eraseAll} from "@/store/deletion";

export default function Erase() {
    return <EraseForm onErase={eraseAll} />;
}
