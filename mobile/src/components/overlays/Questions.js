import { useState } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Button } from "../Button";
import { TextBox } from "../inputs/TextBox";
import { Body } from "../Typography";
import { Dialog } from "./Dialog";

const useQuestions = create(() => ({ waiting: [], asked: 0 }));

const ask = (question) =>
  new Promise((resolve) => {
    useQuestions.setState(({ waiting, asked }) => ({
      waiting: [...waiting, { ...question, resolve, number: asked }],
      asked: asked + 1,
    }));
  });

/** Whether the user agrees to `{ title, message, confirmLabel, cancelLabel, danger }`. */
export const askToConfirm = async (question) => (await ask(question)) !== null;

/** What the user types under `label`, never blank; null if she cancels. Also takes `initial` and `maxLength`. */
export const askForText = (question) => ask({ ...question, wantsText: true });

function Question({ title, message, label, initial, maxLength = 300, wantsText, danger, resolve, ...labels }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const typed = text?.trim() ?? "";

  function answer(value) {
    useQuestions.setState(({ waiting }) => ({ waiting: waiting.slice(1) }));
    resolve(value);
  }
  const cancel = () => answer(null);
  const confirm = () => (wantsText && !typed ? setTried(true) : answer(typed));

  const actions = (
    <>
      <Button variant="ghost" label={labels.cancelLabel ?? t("common.cancel")} onPress={cancel} />
      <Button
        variant={danger ? "danger" : "primary"}
        label={labels.confirmLabel ?? t("common.confirm")}
        onPress={confirm}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={cancel} actions={actions}>
      {message ? <Body>{message}</Body> : null}
      {wantsText && (
        <TextBox
          autoFocus
          multiline
          label={label}
          value={text}
          maxLength={maxLength}
          onChange={setText}
          error={tried && !typed ? t("problems.REQUIRED") : undefined}
        />
      )}
    </Dialog>
  );
}

export function QuestionHost() {
  const question = useQuestions(({ waiting }) => waiting[0]);
  return question ? <Question key={question.number} {...question} /> : null;
}
