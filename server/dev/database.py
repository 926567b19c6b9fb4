import psycopg
from django.db import connection
from psycopg import sql


def create_database_if_missing() -> None:
    """Raise psycopg.Error if PostgreSQL is unreachable or refuses."""
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as maintenance:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if maintenance.execute(query, [database_name]).fetchone() is None:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
