from uuid import uuid4

from tests.giving.factories import Actor


class ProposalEditor(Actor):
    """A member who has a proposal open. `proposal` is the response that they last loaded."""

    def send_changes(self, **changes):
        body = {"version": self.proposal["version"], "content": self.proposal["content"] | changes}
        return self.send_request("PUT", "", json=body)

    def save_changes(self, **changes):
        self.proposal = self.send_changes(**changes).raise_for_status().json()
        return self.proposal

    def send_citation(self, **reference):
        return self.send_request("POST", "/citations", json={"reference": reference})

    def cite_own_figure(self, metric="hours"):
        return self.send_citation(type="own_figure", metric=metric).raise_for_status().json()


def create_proposal(manager, **fields):
    body = {"title": "Shore guardians", "language": "en"} | fields
    proposal = manager.send_request("POST", "/proposals", json=body).raise_for_status().json()
    path = f"{manager.base_path}/proposals/{proposal['id']}"
    editor = ProposalEditor(manager.client, manager.headers, path)
    editor.proposal = proposal
    return editor


def build_row(description="Shore surveys", **fields):
    return {"id": str(uuid4()), "description": description} | fields


def build_cost(unit_cost, quantity="1"):
    return build_row(quantity=quantity, unitCost=unit_cost)


def complete_proposal(editor):
    """Save content that passes every check: it costs 1000, of which 100 is co-funded."""
    return editor.save_changes(
        summary="We will survey the shore.",
        need=f"We gave {editor.cite_own_figure()['statement']} [1].",
        targetGroup="Residents of Moda",
        objectives=[build_row(indicator="Surveys held", target="12")],
        activities=[build_row(startMonth=2, monthCount=3)],
        risks=[build_row("Storms", level="low", mitigation="Reserve dates")],
        costs=[build_cost("250", quantity="4")],
        coFunding=[build_row("Own funds", amount="100")],
    )
