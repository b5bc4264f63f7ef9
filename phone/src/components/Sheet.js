import QuestionHost from './QuestionHost';
import SheetFrame from './page/SheetFrame';
import ToastHost from './ToastHost';

/**
 * A panel over the page, open while it is mounted. A phone draws it above the whole app, so it
 * brings its own hosts for toasts and questions.
 */
export default function Sheet(props) {
  return (
    <SheetFrame
      {...props}
      overlay={
        <>
          <QuestionHost />
          <ToastHost position="top" />
        </>
      }
    />
  );
}
