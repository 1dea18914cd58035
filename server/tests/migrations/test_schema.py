from damla.core.database import Base, open_database_engine
from damla.core.settings import DatabaseSettings
from tests.schema import describe_schema


def test_migrations_build_schema_of_models(migrated_engine, empty_database_url):
    with open_database_engine(DatabaseSettings(database_url=empty_database_url)) as model_engine:
        Base.metadata.create_all(model_engine)

        assert describe_schema(migrated_engine) == describe_schema(model_engine) != set()
