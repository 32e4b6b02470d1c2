import java.util.*;

final class Matrix {
    private final int M, N;
    private final double[][] data;

    Matrix(int M, int N) {
        this.M = M;
        this.N = N;
        data = new double[M][N];
    }

    Matrix(double[][] data) {
        this(data.length, data[0].length);
        for (int i = 0; i < M; i++) this.data[i] = data[i].clone();
    }

    static Matrix identity(int N) {
        Matrix I = new Matrix(N, N);
        for (int i = 0; i < N; i++) I.data[i][i] = 1;
        return I;
    }

    Matrix transpose() {
        Matrix A = new Matrix(N, M);
        for (int i = 0; i < M; i++)
            for (int j = 0; j < N; j++) A.data[j][i] = data[i][j];
        return A;
    }

    Matrix times(Matrix B) {
        if (N != B.M)
            throw new RuntimeException("Illegal matrix dimensions.");
        Matrix C = new Matrix(M, B.N);
        for (int i = 0; i < C.M; i++)
            for (int j = 0; j < C.N; j++)
                for (int k = 0; k < N; k++) C.data[i][j] += data[i][k] * B.data[k][j];
        return C;
    }

    Matrix inverse() {
        Matrix A = new Matrix(data), B = identity(N);
        for (int p = 0; p < N; p++) {
            int max = p;
            for (int i = p + 1; i < N; i++)
                if (Math.abs(A.data[i][p]) > Math.abs(A.data[max][p]))
                    max = i;
            Collections.swap(Arrays.asList(A.data), p, max);
            Collections.swap(Arrays.asList(B.data), p, max);
            double pivot = A.data[p][p];
            for (int j = 0; j < N; j++) {
                A.data[p][j] /= pivot;
                B.data[p][j] /= pivot;
            }
            for (int i = 0; i < N; i++) {
                if (i == p)
                    continue;
                double factor = A.data[i][p];
                for (int j = 0; j < N; j++) {
                    A.data[i][j] -= factor * A.data[p][j];
                    B.data[i][j] -= factor * B.data[p][j];
                }
            }
        }
        return B;
    }

    void show() {
        for (double[] row : data) {
            for (double value : row) System.out.printf("%9.4f ", value);
            System.out.println(Arrays.toString(row));
        }
    }
}

public class Main {
    public static void main(String[] args) {
        Matrix A = new Matrix(new double[][] {{1, 2, 3}, {4, 5, 6}, {9, 1, 3}});
        A.transpose().show();
        A.inverse().show();
        A.times(A.inverse()).show();
        try {
            A.times(new Matrix(2, 2));
        } catch (RuntimeException e) {
            System.out.println(e);
        }
    }
}
