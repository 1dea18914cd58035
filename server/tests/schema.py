from sqlalchemy import text

# Alembic's own comparison skips check constraints, generated columns and index predicates.
DESCRIBE_SCHEMA = text("""
    SELECT definition FROM (
        SELECT concat_ws(' ', table_name, column_name, format_type(atttypid, atttypmod),
                         is_nullable, is_identity, column_default, generation_expression)
        FROM information_schema.columns
        JOIN pg_attribute ON attrelid = to_regclass(table_name::text) AND attname = column_name
        WHERE table_schema = 'public'
        UNION SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
        FROM pg_constraint WHERE connamespace = 'public'::regnamespace
        UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    ) AS objects (definition)
    WHERE definition !~ 'alembic_version'
""")


def describe_schema(engine):
    with engine.connect() as connection:
        return set(connection.scalars(DESCRIBE_SCHEMA))
