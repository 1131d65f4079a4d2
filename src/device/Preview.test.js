import { fireEvent, render, screen } from "@testing-library/react-native";
import { A4 } from "../reports/paper";
import reportHtml from "../reports/reportHtml";
import { Preview } from "./Preview";

jest.mock("react-native-webview", () => require("../../test/phone/webView"));

test("the preview is the report itself at the page's width, without scripts, and tells when it is lost", () => {
  const html = reportHtml({ title: "Report", paper: A4, pages: ["<head>"] });
  const onFail = jest.fn();
  render(<Preview html={html} width={820} onFail={onFail} />);
  const view = screen.getByTestId("web-view");
  expect(view.props.source.html.split('<meta name="viewport" content="width=820" />').join("|")).toBe(
    html.replace("<head>", "<head>|"),
  );
  expect(view.props).toMatchObject({ javaScriptEnabled: false, incognito: true, textZoom: 100 });
  for (const event of ["contentProcessDidTerminate", "renderProcessGone"]) fireEvent(view, event);
  expect(onFail).toHaveBeenCalledTimes(2);
});
