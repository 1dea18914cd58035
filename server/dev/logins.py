"""The accounts of the sample data that a developer signs in as."""

from damla.core.schemas import ApiModel

ADMIN_EMAIL = "admin@example.org"


class SampleLogin(ApiModel):
    email: str
    role: str


SAMPLE_LOGINS = [
    SampleLogin(email="deniz@example.org", role="Volunteer"),
    SampleLogin(email="leyla@example.org", role="Second volunteer"),
    SampleLogin(email="ngo@example.org", role="NGO owner"),
    SampleLogin(email="coordinator@example.org", role="NGO coordinator"),
    SampleLogin(email="club@example.org", role="Student club owner"),
    SampleLogin(email="brand@example.org", role="Brand owner"),
    SampleLogin(email=ADMIN_EMAIL, role="Administrator"),
]
