import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { RowGroup } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import type { HelpTopic } from "./topics";

export function HelpScreen({ topic }: { topic: HelpTopic }): ReactElement {
  const { title, cards } = strings.help.topics[topic];
  return (
    <Screen title={title} backIcon="close">
      <RowGroup>
        {Object.values(cards).map((card) => (
          <Row key={card.title} title={card.title} subtitle={card.text} />
        ))}
      </RowGroup>
    </Screen>
  );
}
